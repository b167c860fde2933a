package testserver

import (
	"strings"
	"sync"
)

// LogBuffer collects log output. It is safe for concurrent use.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (buffer *LogBuffer) Write(content []byte) (int, error) {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.builder.Write(content)
}

func (buffer *LogBuffer) String() string {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.builder.String()
}

// WaitForLog returns once the server has logged text.
func (server *Server) WaitForLog(text string) {
	server.t.Helper()
	WaitUntil(server.t, "the log contains "+text, func() bool { return strings.Contains(server.Logs.String(), text) })
}
