import uniqBy from 'lodash/uniqBy';
import { useLayoutEffect, useRef, useState } from 'react';

import { useCacheEntry } from './useCacheEntry';
import { useIsOffline } from './useIsOffline';

const NO_ITEMS = [];

async function appendNextPage(sendRequest, list) {
    if (!list?.next_cursor) {
        return list ?? sendRequest();
    }
    const page = await sendRequest({ cursor: list.next_cursor });
    return { ...list, items: uniqBy([...list.items, ...page.items], 'id'), next_cursor: page.next_cursor };
}

async function fetchPages(sendRequest, pageCount) {
    let list = await sendRequest();
    for (let pageIndex = 1; pageIndex < pageCount && list.next_cursor; pageIndex += 1) {
        list = await appendNextPage(sendRequest, list);
    }
    return list;
}

/**
 * `useResource` for a `{ items, next_cursor }` list. A reload fetches as many pages as `loadMore` has added, so the
 * scroll position holds. A list without `topics` is not polled.
 *
 * @param {keyof import('../services/api/schema').paths} path
 * @param {import('./useResource').ResourceOptions} [options]
 */
export function usePagedResource(path, options = {}) {
    const pageCountRef = useRef(1);
    const [isLoadingMore, setIsLoadingMore] = useState(false);
    const isOffline = useIsOffline();
    const { key, resource, load } = useCacheEntry(
        path,
        (sendRequest) => fetchPages(sendRequest, pageCountRef.current),
        { isPolled: Boolean(options.topics), ...options },
    );
    const hasMore = Boolean(resource.data?.next_cursor);

    useLayoutEffect(() => {
        pageCountRef.current = 1;
    }, [key]);

    async function loadMore() {
        if (hasMore && !isLoadingMore && !isOffline) {
            pageCountRef.current += 1;
            setIsLoadingMore(true);
            await load(appendNextPage);
            setIsLoadingMore(false);
        }
    }

    return { ...resource, items: resource.data?.items ?? NO_ITEMS, hasMore, isLoadingMore, loadMore };
}
