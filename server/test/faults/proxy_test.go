package faults_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	toxiproxy "github.com/Shopify/toxiproxy/v2"
	"github.com/rs/zerolog"
	"github.com/stretchr/testify/require"
)

// faultProxy forwards loopback connections to one dependency. It keeps listening during a fault, because a
// parallel test could take a closed port.
type faultProxy struct {
	// url is the dependency's URL with the proxy's address.
	url   string
	proxy *toxiproxy.Proxy
	t     *testing.T
}

// outages holds the ways in which a dependency stops answering.
var outages = map[string]func(*faultProxy){
	"closes connections": (*faultProxy).closeConnections,
	"hangs":              (*faultProxy).discardTraffic,
}

func startProxy(t *testing.T, dependencyURL string) *faultProxy {
	t.Helper()
	parsed, err := url.Parse(dependencyURL)
	require.NoError(t, err)
	proxy := toxiproxy.NewProxy(toxiproxy.NewServer(toxiproxy.NewMetricsContainer(nil), zerolog.Nop()), t.Name(), "127.0.0.1:0", parsed.Host)
	require.NoError(t, proxy.Start())
	t.Cleanup(proxy.Stop)
	parsed.Host = proxy.Listen
	return &faultProxy{url: parsed.String(), proxy: proxy, t: t}
}

// closeConnections closes each open and each new connection until restoreTraffic.
func (fault *faultProxy) closeConnections() { fault.addTimeoutToxic(1) }

// discardTraffic keeps connections open and delivers nothing until restoreTraffic.
func (fault *faultProxy) discardTraffic() { fault.addTimeoutToxic(0) }

// restoreTraffic closes the connections that the fault affected, and forwards new ones.
func (fault *faultProxy) restoreTraffic() { fault.proxy.Toxics.ResetToxics(fault.t.Context()) }

// addTimeoutToxic discards all data and closes a connection after timeoutMs, or never for 0.
func (fault *faultProxy) addTimeoutToxic(timeoutMs int) {
	fault.t.Helper()
	for _, stream := range []string{"upstream", "downstream"} {
		toxic := fmt.Sprintf(`{"type": "timeout", "stream": %q, "attributes": {"timeout": %d}}`, stream, timeoutMs)
		_, err := fault.proxy.Toxics.AddToxicJson(strings.NewReader(toxic))
		require.NoError(fault.t, err)
	}
}
