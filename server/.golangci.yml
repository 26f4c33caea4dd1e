version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - forbidigo
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - usestdlibvars
    - wastedassign
  settings:
    depguard:
      rules:
        queue:
          files: ['$all', '!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: only internal/jobs depends on the queue library
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^gorm\.DB\.Save$
          msg: Save upserts when its UPDATE matches no row, and can overwrite another company's row
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
