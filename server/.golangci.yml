version: '2'
run:
  build-tags: [integration]
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        release:
          files: ['!**/dev/**', '!**/apitest/**', '!$test']
          deny:
            - pkg: tercet/dev
              desc: release code must not import fakes
        features:
          files: ['**/internal/**', '!**/internal/app/**', '!**/apitest/**', '!$test']
          deny:
            - pkg: tercet/internal/app$
              desc: only the entries import the wiring
            - pkg: tercet/internal/httpapi
              desc: only the wiring imports the HTTP layer
            - pkg: tercet/internal/adapter
              desc: a feature declares the interface that it needs from an adapter
  exclusions:
    presets: [std-error-handling]
    rules:
      # openapi.yaml documents the operation behind each handler.
      - path: internal/httpapi/
        text: 'exported: exported method'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tercet]
