import type {Photo} from '../services/api/types';
import type {SubmissionKey} from '../services/submissionKey';
import {createUserStore} from './createUserStore';

interface FeedState {
  /** The club filter; null shows all clubs. */
  clubId: number | null;
  /** The post that the user created last. A change restarts the feed at its top. */
  lastCreatedPostId: string | null;
}

interface PostDraft {
  body: string;
  clubId: number | null;
  photo: Photo | null;
  submissionKey: SubmissionKey | null;
}

export const useFeedStore = createUserStore<FeedState>(
  'timeline-feed',
  () => ({
    clubId: null,
    lastCreatedPostId: null,
  }),
  // Every launch starts with all clubs.
  {partialize: () => ({})},
);

export const usePostDraftStore = createUserStore<PostDraft>(
  'post-draft',
  () => ({body: '', clubId: null, photo: null, submissionKey: null}),
);

export function clearPostDraft(): void {
  usePostDraftStore.setState(usePostDraftStore.getInitialState());
}
