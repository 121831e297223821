import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {api, unwrapResponse} from '../../services/api/client';
import {
  clearPostDraft,
  useFeedStore,
  usePostDraftStore,
} from '../../store/timeline';
import {postSchema, type PostValues} from '../../validation/timeline';
import {usePhotoUploads, type PhotoUploads} from '../photos/usePhotoUploads';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {useSubmission, type SubmissionConflict} from '../useSubmission';
import {prependFeedPost, type Post} from './timelineCache';
import {deletePost} from './useDeletion';

type PostContent = PostValues & {photo_id: string | undefined};

interface PostForm extends FormSubmit {
  form: UseFormReturn<PostValues>;
  photoUploads: PhotoUploads;
  conflict: SubmissionConflict;
}

async function createPost(
  content: PostContent,
  clientId: string,
): Promise<Post> {
  const body = {...content, client_id: clientId};
  const post = await unwrapResponse(api.POST('/posts', {body}));
  prependFeedPost(post);
  return post;
}

function hasPostContent(post: Post, content: PostContent): boolean {
  return (
    post.body === content.body &&
    post.club_id === content.club_id &&
    post.photo?.id === content.photo_id
  );
}

function showPostInFeed(post: Post): void {
  useFeedStore.setState(({clubId}) => ({
    clubId: clubId === post.club_id ? clubId : null,
    lastCreatedPostId: post.id,
  }));
}

/** Starts from the stored draft and stores every change. `defaultClubId` is the topic of a new draft. */
export function usePostForm(
  defaultClubId: number | undefined,
  onPosted: () => void,
): PostForm {
  const [draft] = useState(usePostDraftStore.getState);
  const draftClubId = draft.body === '' ? null : draft.clubId;
  const form = useForm<PostValues>({
    resolver: zodResolver(postSchema),
    defaultValues: {body: draft.body, club_id: draftClubId ?? defaultClubId},
  });
  const photoUploads = usePhotoUploads(
    'original',
    draft.photo ? [draft.photo] : [],
  );
  const photo = photoUploads.photos.at(0) ?? null;
  const {submitContent, conflict} = useSubmission({
    createItem: createPost,
    removeItem: post => deletePost(post.id),
    hasContent: hasPostContent,
    initialKey: draft.submissionKey,
    onKeyChange: submissionKey => usePostDraftStore.setState({submissionKey}),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) =>
          usePostDraftStore.setState({
            body: values.body,
            clubId: values.club_id,
          }),
      }),
    [form],
  );
  useEffect(() => {
    usePostDraftStore.setState({photo});
  }, [photo]);

  async function sendPost(values: PostValues): Promise<void> {
    const post = await submitContent({...values, photo_id: photo?.id});
    if (post !== null) {
      clearPostDraft();
      showPostInFeed(post);
      onPosted();
    }
  }

  return {form, photoUploads, conflict, ...useFormSubmit(form, sendPost)};
}
