version: '2'
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, misspell, nilerr, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/backend/dev/**', '!**/internal/testserver/**']
          deny:
            - { pkg: evenkeel/backend/dev, desc: production code must not import fakes }
            - {
                pkg: evenkeel/backend/internal/testserver,
                desc: production code must not import test helpers,
              }
            - { pkg: evenkeel/backend/internal/apiclient/apitest, desc: only tests may import it }
        routes:
          files: ['**/internal/routes/**', '!$test']
          deny:
            - { pkg: evenkeel/backend/internal/database, desc: routes reach the database through services }
            - { pkg: gorm.io, desc: routes reach the database through services }
        services:
          files: ['**/internal/services/**', '!$test']
          deny:
            - { pkg: github.com/gin-gonic, desc: services must not depend on HTTP routing }
            - { pkg: evenkeel/backend/internal/routes, desc: services must not import routes }
            - { pkg: gorm.io, desc: queries belong in internal/database }
        database:
          files: ['**/internal/database/**', '!$test']
          deny:
            - { pkg: evenkeel/backend/internal/services, desc: database must not import services }
formatters:
  enable: [gofmt]
