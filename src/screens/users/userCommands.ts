import { banUser, confirmUserEmail, PERMANENT_BAN_HOUR_COUNT, sendRecoveryEmail, unbanUser } from '../../api/authAdmin';
import type { UserCommand } from './UserCommandSheet';

export const BAN_DURATIONS = [
  { label: '1 hour', hourCount: 1 },
  { label: '24 hours', hourCount: 24 },
  { label: '7 days', hourCount: 7 * 24 },
  { label: '30 days', hourCount: 30 * 24 },
  { label: '1 year', hourCount: 365 * 24 },
  { label: 'Until unbanned', hourCount: PERMANENT_BAN_HOUR_COUNT },
] as const;

export type BanDuration = (typeof BAN_DURATIONS)[number];

export function createBanCommand(userId: string, { label, hourCount }: BanDuration): UserCommand {
  return {
    title: 'Ban this user?',
    icon: 'ban-outline',
    message:
      "They can't sign in or stay signed in while the ban lasts. An app that is already open keeps working until its access token expires, usually within an hour.",
    actionLabel: hourCount === PERMANENT_BAN_HOUR_COUNT ? 'Ban until unbanned' : `Ban for ${label}`,
    failureTitle: "Couldn't ban",
    successTitle: 'User banned',
    isDestructive: true,
    execute: (client) => banUser(client, userId, hourCount),
  };
}

export function createUnbanCommand(userId: string): UserCommand {
  return {
    title: 'Unban this user?',
    icon: 'lock-open-outline',
    message: 'They can sign in again right away.',
    actionLabel: 'Unban',
    failureTitle: "Couldn't unban",
    successTitle: 'Ban lifted',
    execute: (client) => unbanUser(client, userId),
  };
}

export function createConfirmEmailCommand(userId: string, email: string): UserCommand {
  return {
    title: 'Confirm this email?',
    icon: 'checkmark-done-outline',
    message: `This marks ${email} as confirmed without the link. Do it only if you know that the address is theirs.`,
    actionLabel: 'Mark as confirmed',
    failureTitle: "Couldn't confirm",
    successTitle: 'Email confirmed',
    execute: (client) => confirmUserEmail(client, userId),
  };
}

export function createRecoveryCommand(email: string): UserCommand {
  return {
    title: 'Send a recovery link?',
    icon: 'mail-outline',
    message: `${email} gets an email with a link to choose a new password. The current password works until then.`,
    actionLabel: 'Send link',
    failureTitle: "Couldn't send",
    successTitle: 'Recovery link sent',
    execute: (client) => sendRecoveryEmail(client, email),
  };
}
