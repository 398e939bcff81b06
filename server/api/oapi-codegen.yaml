package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # A WebSocket needs the raw connection, so its route is registered by hand.
  exclude-operation-ids: [followCrashReports]
