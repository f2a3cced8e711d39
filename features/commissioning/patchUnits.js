/** `changes` are `{ id, name?, zone? }`. A blank zone removes it. */
export function patchUnits(api, siteId, changes) {
    return api.PATCH('/sites/{siteId}/units', { params: { path: { siteId } }, body: { units: changes } });
}
