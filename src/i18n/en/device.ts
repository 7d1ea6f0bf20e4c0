export const device = { reminderChannel: 'Trip reminders' } as const;
