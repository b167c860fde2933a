version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - exhaustive
    - gocritic
    - intrange
    - misspell
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: fablelamp/server/dev
              desc: The dev entry passes stand-ins in; production code never imports them.
            - pkg: fablelamp/server/test
              desc: Production code never imports the test harness.
        queue:
          files: ['$all', '!**/internal/queue/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: Use internal/queue.
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [fablelamp/server]
