const MARKER_PATTERN = /edit-\d+/g;

const findMarkers = value =>
  JSON.stringify(value ?? null).match(MARKER_PATTERN) ?? [];

/** The record through which users reach a note or a measurement. */
export const getParentId = record =>
  record.shape ? record.siteId : record.targetId;

/**
 * Gives each edit a unique marker. At the end, a marker must be on the server
 * unless a user saw it and then overwrote, deleted or declined it.
 */
export class EditLog {
  #markerCount = 0;
  #expectedMarkers = new Set();
  #knowinglyHiddenMarkers = new Set();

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

  /** Records that a user saw `children` when deleting their parent. */
  allowHiding(children) {
    findMarkers(children).forEach(marker =>
      this.#knowinglyHiddenMarkers.add(marker),
    );
  }

  /** Lists the edits that are out of reach because a user deleted their parent without seeing them. */
  listHiddenMarkers(serverRecords) {
    const orphans = Object.values(serverRecords).filter(
      record => getParentId(record) && !serverRecords[getParentId(record)],
    );
    return findMarkers(orphans).filter(
      marker => !this.#knowinglyHiddenMarkers.has(marker),
    );
  }

  listLostMarkers(serverRecords) {
    const storedMarkers = new Set(findMarkers(serverRecords));
    return [...this.#expectedMarkers].filter(
      marker => !storedMarkers.has(marker),
    );
  }
}
