import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {api, unwrapResponse} from '../../services/api/client';
import {resolveSubmissionKey} from '../../services/submissionKey';
import {
  clearPostDraft,
  useFeedStore,
  usePostDraftStore,
} from '../../store/timeline';
import {postSchema, type PostValues} from '../../validation/timeline';
import {usePhotoUploads, type PhotoUploads} from '../photos/usePhotoUploads';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {prependFeedPost, type Post} from './timelineCache';

interface PostForm extends FormSubmit {
  form: UseFormReturn<PostValues>;
  photoUploads: PhotoUploads;
}

function showPostInFeed(post: Post): void {
  prependFeedPost(post);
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
    const content = {...values, photo_id: photo?.id};
    const submissionKey = resolveSubmissionKey(
      usePostDraftStore.getState().submissionKey,
      content,
    );
    usePostDraftStore.setState({submissionKey});
    const post = await unwrapResponse(
      api.POST('/posts', {
        body: {...content, client_id: submissionKey.clientId},
      }),
    );
    clearPostDraft();
    showPostInFeed(post);
    onPosted();
  }

  return {form, photoUploads, ...useFormSubmit(form, sendPost)};
}
