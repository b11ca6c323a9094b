#!/usr/bin/env bash
# Fails if `npm run generate` changes server/openapi.json or src/api/generated.
set -euo pipefail

compute_checksum() {
  find server/openapi.json src/api/generated -type f | sort | xargs cat | cksum
}

checksum_before=$(compute_checksum)
npm run -s generate
if [ "$(compute_checksum)" != "$checksum_before" ]; then
  echo 'server/openapi.json or src/api/generated was stale. Both are regenerated now: commit them.'
  exit 1
fi
