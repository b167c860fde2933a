// Command server is the production binary: the API, the worker and the operator's subcommands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `usage: server COMMAND

  serve                           serve the API on PORT and metrics on METRICS_PORT
  worker                          run background jobs and serve metrics on METRICS_PORT
  migrate                         apply pending database migrations
  set-plan EMAIL PLAN [END_DATE]  set free, pro or counselor_pro, through END_DATE (YYYY-MM-DD) or without an end
  list-flags                      print reported stories as JSON lines, newest first
  export-waitlist                 print all waitlist entries as CSV`

var errUsage = errors.New(usage)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, variables map[string]string, output io.Writer) error {
	if len(arguments) == 0 || (len(arguments) > 1 && arguments[0] != "set-plan") {
		return errUsage
	}
	operator := operatorCommands{variables: variables, output: output}
	switch arguments[0] {
	case "serve":
		return runReplica(ctx, variables, output, serveAPI)
	case "worker":
		return runReplica(ctx, variables, output, runWorker)
	case "migrate":
		return operator.migrateDatabase(ctx)
	case "set-plan":
		return operator.setPlan(ctx, arguments[1:])
	case "list-flags":
		return operator.listFlags(ctx)
	case "export-waitlist":
		return operator.exportWaitlist(ctx)
	default:
		return errUsage
	}
}
