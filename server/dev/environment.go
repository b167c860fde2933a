package main

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"net"
	"os"
	"path/filepath"

	"github.com/alicebob/miniredis/v2"

	"fablelamp/server/dev/standin"
)

// environment holds the running stand-ins and the variables that point to them.
type environment struct {
	variables map[string]string
	// mailbox is nil when SMTP_URL names a real server.
	mailbox *standin.Mailbox
	closers []func()
}

// startEnvironment starts a stand-in, or sets a default, for each variable without a value.
func startEnvironment(variables map[string]string) (*environment, error) {
	dataDirectory := cmp.Or(variables["DEV_DATA_DIRECTORY"], ".data")
	authSecret, err := loadAuthSecret(dataDirectory)
	if err != nil {
		return nil, err
	}
	started := &environment{variables: maps.Clone(variables)}
	for name, value := range map[string]string{
		"PUBLIC_URL":               "http://" + net.JoinHostPort(findLANHost(), cmp.Or(variables["PORT"], "8080")),
		"LOG_LEVEL":                "warn",
		"AUTH_SECRET":              authSecret,
		"DATABASE_URL":             "postgres://localhost:5432/fablelamp_dev",
		"DATABASE_MAX_CONNECTIONS": "8",
		"MAIL_FROM":                "Fablelamp <hello@fablelamp.test>",
		"LIMIT_EXEMPT_NETWORKS":    "127.0.0.0/8,::1/128",
	} {
		started.variables[name] = cmp.Or(variables[name], value)
	}
	if err := started.startStandIns(dataDirectory); err != nil {
		started.close()
		return nil, err
	}
	return started, nil
}

func (started *environment) startStandIns(dataDirectory string) error {
	if started.variables["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start Redis stand-in: %w", err)
		}
		started.variables["REDIS_URL"] = "redis://" + redisServer.Addr()
		started.closers = append(started.closers, redisServer.Close)
	}
	if started.variables["S3_ENDPOINT"] == "" {
		bucket, err := standin.StartBucket(filepath.Join(dataDirectory, "files"))
		if err != nil {
			return err
		}
		maps.Copy(started.variables, bucket.GetVariables())
		started.closers = append(started.closers, bucket.Close)
	}
	if started.variables["SMTP_URL"] == "" {
		mailbox, err := standin.StartMailbox(func(address string, received standin.SignInEmail) {
			fmt.Printf("Sign-in code for %s: %s (link: %s)\n", address, received.Code, received.Link)
		})
		if err != nil {
			return err
		}
		started.variables["SMTP_URL"], started.mailbox = mailbox.URL, mailbox
		started.closers = append(started.closers, mailbox.Close)
	}
	return nil
}

func (started *environment) close() {
	for _, closeStandIn := range started.closers {
		closeStandIn()
	}
}

// loadAuthSecret keeps a random secret in dataDirectory: the server is on the LAN, and sessions outlive a restart.
func loadAuthSecret(dataDirectory string) (string, error) {
	path := filepath.Join(dataDirectory, "auth-secret")
	stored, err := os.ReadFile(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return string(stored), err
	}
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return "", err
	}
	secret := rand.Text() + rand.Text()
	return secret, os.WriteFile(path, []byte(secret), 0o600)
}

// findLANHost returns the address at which a phone can open the magic link, or localhost without a LAN.
func findLANHost() string {
	addresses, _ := net.InterfaceAddrs()
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
