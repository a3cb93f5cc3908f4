import { roleHoldersQuery, roleRequestsQuery } from '@tich/domain/queries/identification';
import { createRequiredTextSchema } from '@tich/domain/schemas/common';
import { phoneSchema } from '@tich/domain/schemas/phone';
import { formatVietnamTime } from '@tich/domain/time';
import { z } from 'zod';
import { parseInput } from '../middleware/validation.js';
import {
  declineRoleRequest,
  setRoleByPhone,
} from '../services/identification/roleRequestService.js';
import { GRANTED_ROLES } from '../services/roleService.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: node backend/scripts/roles.js COMMAND
  requests                            list the pending requests for pointAdmin
  list ROLE                           list the holders of a role
  grant PHONE ROLE
  revoke PHONE ROLE [--reason TEXT]
  decline PHONE [--reason TEXT]       decline a pending request
ROLE is pointAdmin or cardIssuer. The user sees the reason for a pointAdmin decision.`;

const roleSchema = z.object({ role: z.enum(GRANTED_ROLES) });
const decisionSchema = z.object({
  phone: phoneSchema,
  reason: createRequiredTextSchema(200).optional(),
});

/** A profile's name is written by its user, so its control characters must not reach a terminal. */
function printRow(...cells) {
  console.log(cells.map((cell) => cell.replace(/\p{Cc}/gu, ' ')).join('\t'));
}

async function listRequests({ store }) {
  for await (const request of store.iterate(roleRequestsQuery, { status: 'pending' })) {
    const { phone, fullName } = await store.get(`users/${request.id}`);
    const requestTime = formatVietnamTime(request.createdAt, 'YYYY-MM-DD HH:mm');
    printRow(requestTime, phone, fullName, request.organization);
  }
}

async function listHolders({ store }, [role]) {
  for await (const user of store.iterate(roleHoldersQuery, parseInput(roleSchema, { role }))) {
    printRow(user.phone, user.fullName);
  }
}

async function changeRole(context, [phone, role], { reason, isGranted }) {
  const input = parseInput(decisionSchema.extend(roleSchema.shape), { phone, role, reason });
  const { fullName } = await setRoleByPhone(context, { ...input, isGranted });
  printRow(isGranted ? `Granted ${role} to ${fullName}` : `Revoked ${role} from ${fullName}`);
}

async function declineRequest(context, [phone], { reason }) {
  const user = await declineRoleRequest(context, parseInput(decisionSchema, { phone, reason }));
  printRow(`Declined the request of ${user.fullName}`);
}

const HANDLER_BY_COMMAND = {
  requests: listRequests,
  list: listHolders,
  grant: (context, operands) => changeRole(context, operands, { isGranted: true }),
  revoke: (context, operands, { reason }) =>
    changeRole(context, operands, { isGranted: false, reason }),
  decline: declineRequest,
};

await runCommand({
  usage: USAGE,
  options: { reason: { type: 'string' } },
  run(context, { positionals: [command, ...operands], values }) {
    if (!Object.hasOwn(HANDLER_BY_COMMAND, command)) {
      throw new Error(`COMMAND must be one of those below, received ${command}`);
    }
    return HANDLER_BY_COMMAND[command](context, operands, values);
  },
});
