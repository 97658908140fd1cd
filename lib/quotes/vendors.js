export function describeVendor({ trade, contactEmail }) {
  return [trade, contactEmail ?? 'No email'].filter(Boolean).join(' · ');
}

/** Matches query against each vendor's name and trade, ignoring case. */
export function filterVendors(vendors, query) {
  const searchText = query.trim().toLowerCase();
  return vendors.filter(({ name, trade }) => `${name} ${trade}`.toLowerCase().includes(searchText));
}
