const MARKER_PATTERN = /edit-\d+/g;

const findMarkers = value =>
  JSON.stringify(value ?? null).match(MARKER_PATTERN) ?? [];

/**
 * Gives each edit a unique marker. At the end, a marker must be on the server
 * unless a user saw it and then overwrote, deleted or declined it.
 */
export class EditLog {
  #markerCount = 0;
  #expectedMarkers = new Set();

  createMarker() {
    this.#markerCount += 1;
    const marker = `edit-${this.#markerCount}`;
    this.#expectedMarkers.add(marker);
    return marker;
  }

  /** Records that a user knowingly gave up the edits in `value`. */
  releaseMarkers(value) {
    findMarkers(value).forEach(marker => this.#expectedMarkers.delete(marker));
  }

  listLostMarkers(serverRecords) {
    const storedMarkers = new Set(findMarkers(serverRecords));
    return [...this.#expectedMarkers].filter(
      marker => !storedMarkers.has(marker),
    );
  }
}
