"""The read model: one versioned index that the import builds and web processes map."""
