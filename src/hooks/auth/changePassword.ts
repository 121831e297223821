import {api} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {updateMe} from '../session/useMe';

export async function changePassword(
  body: Schemas['ChangePasswordRequest'],
): Promise<void> {
  await api.PUT('/me/password', {body});
  updateMe({has_password: true});
}
