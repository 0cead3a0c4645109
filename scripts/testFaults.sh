#!/usr/bin/env bash
# The long forms of the fault tests that `npm test` runs briefly.
set -euo pipefail

SEED_COUNT=1000 npm run test:app -- --selectProjects logic -- convergence
go -C backend test ./dev -run TestAcknowledgedRecordsSurviveKills -count 1 -v -kill-count 50
go -C backend test ./internal/routes -run '^$' -fuzz FuzzSync -fuzztime 30s -fuzzminimizetime 10x
go -C backend test ./internal/routes -run '^$' -fuzz FuzzArchiveDocument -fuzztime 30s -fuzzminimizetime 10x
go -C backend test ./internal/archive -run '^$' -fuzz FuzzDecode -fuzztime 30s -fuzzminimizetime 10x
