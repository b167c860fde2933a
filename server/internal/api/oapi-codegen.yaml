package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
