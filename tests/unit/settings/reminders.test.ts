import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { reminderSchema } from '@/features/settings/reminderSchema';
import { reminders } from '@/services/reminders';

const { platform, notifications } = vi.hoisted(() => ({
  platform: { OS: 'android' },
  notifications: {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    setNotificationChannelAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: vi.fn(),
  },
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-notifications', () => notifications);

beforeEach(() => {
  vi.clearAllMocks();
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

describe('the reminder on a phone', () => {
  it('makes its Android channel before it asks for permission', async () => {
    await reminders.schedule('07:05');
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
      notifications.requestPermissionsAsync,
    );
  });

  it('repeats daily under one identifier, so that a new time replaces the old', async () => {
    await reminders.schedule('07:05');
    await reminders.schedule('19:00');
    const [first, second] = notifications.scheduleNotificationAsync.mock.calls.flat();
    expect(first.trigger).toMatchObject({ type: 'daily', hour: 7, minute: 5 });
    expect(second).toMatchObject({ identifier: first.identifier, trigger: { hour: 19, minute: 0 } });
  });

  it.each([
    { status: 'denied', granted: false },
    { status: 'denied', granted: true },
  ])('says what to do, and schedules nothing, when permission is %o', async (permission) => {
    notifications.requestPermissionsAsync.mockResolvedValue(permission);
    await expect(reminders.schedule('07:05')).rejects.toThrow('Allow them in your phone’s settings');
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('a typed reminder time', () => {
  it('is any time of day, with or without its colon and leading zero', () => {
    const pad = (part: number) => String(part).padStart(2, '0');
    fc.assert(
      fc.property(fc.nat(23), fc.nat(59), fc.constantFrom('', ':'), fc.boolean(), (h, m, colon, padded) => {
        const time = `${padded ? pad(h) : h}${colon}${pad(m)}`;
        expect(reminderSchema.parse({ time }).time).toBe(`${pad(h)}:${pad(m)}`);
      }),
    );
  });

  it.each(['', '7', '19', '24:00', '12:60', '7 pm', '123:45'])('is never "%s"', (time) => {
    expect(reminderSchema.safeParse({ time }).success).toBe(false);
  });
});
