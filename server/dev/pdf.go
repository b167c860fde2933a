package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"time"
)

const (
	printTimeout = 90 * time.Second
	// The sandbox directive also stops scripts and meta refresh.
	documentPolicy = "sandbox; default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"
)

var chromiumNames = []string{"chromium", "chromium-browser", "google-chrome", "google-chrome-stable"}

// printHTML prints html with headless Chromium, in place of expo-print in the browser preview.
// The page comes from an http origin, so it cannot open files, and its server is also Chromium's only proxy.
func printHTML(ctx context.Context, chromiumPath string, html []byte) ([]byte, error) {
	chromiumPath, err := findChromium(chromiumPath)
	if err != nil {
		return nil, err
	}
	workDirectory, err := os.MkdirTemp("", "fablelamp-pdf-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(workDirectory)
	documentServer := startDocumentServer(html)
	defer documentServer.Close()

	outputPath := filepath.Join(workDirectory, "document.pdf")
	arguments := []string{
		"--headless", "--disable-gpu", "--disable-background-networking", "--no-first-run", "--no-pdf-header-footer",
		"--user-data-dir=" + filepath.Join(workDirectory, "profile"),
		"--proxy-server=" + documentServer.URL, "--proxy-bypass-list=<-loopback>",
		"--print-to-pdf=" + outputPath,
	}
	if os.Geteuid() == 0 {
		// Chromium refuses to start its process sandbox as root, which is how containers run.
		arguments = append(arguments, "--no-sandbox")
	}
	ctx, cancel := context.WithTimeout(ctx, printTimeout)
	defer cancel()
	command := exec.CommandContext(ctx, chromiumPath, append(arguments, documentServer.URL)...)
	command.WaitDelay = time.Second
	if output, err := command.CombinedOutput(); err != nil && !errors.Is(err, exec.ErrWaitDelay) {
		return nil, fmt.Errorf("run %s: %w: %s", chromiumPath, err, output)
	}
	return os.ReadFile(outputPath)
}

func findChromium(configuredPath string) (string, error) {
	if configuredPath != "" {
		return configuredPath, nil
	}
	for _, name := range chromiumNames {
		if path, err := exec.LookPath(name); err == nil {
			return path, nil
		}
	}
	return "", errors.New("no Chromium on PATH; install it or set CHROMIUM_PATH")
}

// startDocumentServer serves html at its own root, and refuses every other proxied request.
func startDocumentServer(html []byte) *httptest.Server {
	server := httptest.NewUnstartedServer(nil)
	server.Config.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Host != server.Listener.Addr().String() || request.URL.Path != "/" {
			writer.WriteHeader(http.StatusForbidden)
			return
		}
		writer.Header().Set("Content-Type", "text/html; charset=utf-8")
		writer.Header().Set("Content-Security-Policy", documentPolicy)
		_, _ = writer.Write(html)
	})
	server.Start()
	return server
}
