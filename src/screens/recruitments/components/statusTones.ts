import type {Tone} from '../../../components/theme/tones';
import type {RecruitmentStatus} from '../../../hooks/recruitments/recruitmentStatus';

export const STATUS_TONES: Partial<Record<RecruitmentStatus, Tone>> = {
  pending: 'secondary',
  accepted: 'accent',
};
