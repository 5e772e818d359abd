import type { Post } from '../api/generated';
import { getProblem } from '../api/problems';
import type { AppThunk } from '../store';
import { communityApi } from './communityApi';

/** Changes a post wherever it is loaded, which spares refetching every page of the feed. */
export const updateCachedPost =
  (postId: string, changes: Partial<Post>): AppThunk<void> =>
  (dispatch) => {
    dispatch(
      communityApi.util.updateQueryData('getPost', { id: postId }, (post) =>
        Object.assign(post, changes),
      ),
    );
    dispatch(
      communityApi.util.updateQueryData('listFeedPages', undefined, ({ pages }) => {
        const post = pages.flatMap(({ items }) => items).find(({ id }) => id === postId);
        if (post) {
          Object.assign(post, changes);
        }
      }),
    );
  };

/** Fetches a post's current comment count and newly signed photo URLs. A failure keeps the old ones. */
export const refreshPost =
  (postId: string): AppThunk =>
  async (dispatch) => {
    const { data: post, error } = await dispatch(
      communityApi.endpoints.getPost.initiate(
        { id: postId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (getProblem(error)?.code === 'notFound') {
      dispatch(removeCachedPost(postId));
    } else if (post && !error) {
      dispatch(updateCachedPost(postId, { commentCount: post.commentCount, photo: post.photo }));
    }
  };

export const removeCachedPost = (postId: string) =>
  communityApi.util.updateQueryData('listFeedPages', undefined, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter(({ id }) => id !== postId);
    }
  });

/** Shows the member's new post before the feed is fetched again. */
export const addCachedPost = (post: Post) =>
  communityApi.util.updateQueryData('listFeedPages', undefined, ({ pages }) => {
    if (!pages.some(({ items }) => items.some(({ id }) => id === post.id))) {
      pages[0]?.items.unshift(post);
    }
  });
