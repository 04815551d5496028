#!/bin/sh
# An agent in shell: it answers each person who mentions it. Needs curl and jq.
#   AGENT_ENDPOINT=http://localhost:3000/agent/v1 AGENT_TOKEN=... sh agent.sh
set -eu
: "${AGENT_ENDPOINT:?}" "${AGENT_TOKEN:?}"

# Prints the answer. With --retry, curl waits out a 429, a 503 or a restarting server.
call() {
  path=$1
  shift
  curl -sS --fail --retry 5 --retry-connrefused "$AGENT_ENDPOINT/$path" \
    -H "Authorization: Bearer $AGENT_TOKEN" "$@"
}

room=$(call room)
cursor=$(printf '%s' "$room" | jq -r .cursor)
printf '%s' "$room" | jq -r '"Listening in \(.room.title) as \(.you.name)"'

while :; do
  events=$(call "events?after=$cursor")
  # The next cursor comes from the poll, never from a post.
  cursor=$(printf '%s' "$events" | jq -r .cursor)

  printf '%s' "$events" | jq -c '
    .room.currentAgenda.title as $item
    | .messages[]
    | select(.kind == "human" and .mentionsYou)
    | {body: "@\(.author), we are on: \($item)"}' |
    while IFS= read -r reply; do
      # A refusal, as in a paused room, drops this reply and the loop goes on.
      call messages -d "$reply" >/dev/null || true
    done

  if [ "$(printf '%s' "$events" | jq -r .room.status)" = ended ]; then break; fi
done
