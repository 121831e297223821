import type {Me} from '../../src/services/api/types';

export function createMe(overrides: Partial<Me> = {}): Me {
  return {
    user_id: 'user-1',
    email: 'mio@tonaseki.example',
    has_password: true,
    status: 'active',
    suspension_reason: null,
    contact_email: 'support@tonaseki.example',
    language: 'ja',
    message_permission: 'everyone',
    profile: {
      nickname: 'みお',
      gender: 'female',
      prefecture_code: 28,
      birth_year: 1999,
      club_id: 2,
      favourite_player: '',
      fan_level: 'beginner',
      bio: '',
      photo_ids: [],
      photos: [],
    },
    gender_changeable_at: null,
    like_balance: 4,
    last_daily_grant_date: '2027-01-11',
    membership: {
      state: 'none',
      plan: null,
      period_end: null,
      grace_period_end: null,
      next_grant_at: null,
      has_paid_entitlement: false,
    },
    unread_message_count: 0,
    pending_like_count: 0,
    ...overrides,
  };
}
