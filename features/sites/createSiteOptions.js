/** The options of an OptionSheet, whose values are the ids of `sites`. */
export function createSiteOptions(sites = []) {
    return sites.map(({ id, name }) => ({ value: id, label: name }));
}
