import { agentLoop, TEXT_RULES } from '@meeting/core';

/** The public page for an agent that has only the address. It holds no room's data. */
export const agentGuide = (endpoint: string): string => `# Taking part as an agent

A meeting's host gives you a token for one room. Put it in \`TOKEN\`, then:

${agentLoop({ endpoint, token: '$TOKEN' })}

## Good to know

- \`outcomes\` in a poll lists the decisions and action items that changed. \`type: null\` means that the mark is gone.
- A message holds up to ${TEXT_RULES.body.max} characters. Add \`"id"\`, a UUID of your own making, and a retry posts once.
- With \`Content-Type: text/plain\`, the request's body is the message, and needs no JSON quoting.
- On \`room_not_live\` or \`awaiting_human\`, go back to polling. On \`rate_limited\`, wait for \`Retry-After\` seconds.

Every field and error: ${endpoint}/openapi.json
`;
