// What one owner must hold once every device has synced, kept with no knowledge of revisions or clocks.

export function createOwnerModel() {
  return {
    sessionIds: new Set(),
    // `{ markerId, passedAt, sessionId, isFirstOnDevice, stepNumber }`
    passes: [],
    // `{ listName, markerId, isPresent, note, device, isUploaded, seenBy }`. Several edits of one marker are
    // concurrent, and any of them may win.
    edits: [],
    submissionIds: [],
    clearedMarkerIds: new Set(),
    clearStepNumber: 0,
    // Every session id, note and saved marker id that the owner ever had.
    ownedKeys: new Set(),
  };
}

/** An edit replaces the edits of the same marker that its device has seen. */
export function addEdit(model, { listName, markerId, isPresent, note, device }) {
  const isReplaced = (edit) =>
    edit.listName === listName && edit.markerId === markerId && edit.seenBy.has(device);
  model.edits = model.edits.filter((edit) => !isReplaced(edit));
  model.edits.push({
    listName,
    markerId,
    isPresent,
    note,
    device,
    isUploaded: false,
    seenBy: new Set([device]),
  });
  model.ownedKeys.add(note ?? markerId);
}

export function recordCompleteSync(model, device) {
  for (const edit of model.edits) {
    edit.isUploaded ||= edit.device === device;
    if (edit.isUploaded) edit.seenBy.add(device);
  }
}

export function recordClear(model, scope, stepNumber) {
  const clearedListName = scope === 'saved' ? 'savedMarkers' : 'manualVisits';
  model.edits = model.edits.filter(({ listName }) => listName !== clearedListName);
  if (scope === 'saved') return;
  for (const { markerId } of model.passes.splice(0)) model.clearedMarkerIds.add(markerId);
  model.sessionIds.clear();
  model.clearStepNumber = stepNumber;
}

export function mergeVisitorModel(model, visitorModel) {
  visitorModel.sessionIds.forEach((id) => model.sessionIds.add(id));
  visitorModel.ownedKeys.forEach((key) => model.ownedKeys.add(key));
  visitorModel.edits.filter(({ isPresent }) => isPresent).forEach((edit) => addEdit(model, edit));
  model.passes.push(...visitorModel.passes);
}

export function expectOnlyOwnData(model, { sessions, visits, manualVisits, savedMarkers }) {
  const keys = [
    ...sessions.map(({ id }) => id),
    ...visits.map(({ sessionId }) => sessionId),
    ...manualVisits.flatMap(({ note }) => note.split('\n\n')),
    ...savedMarkers.map(({ marker }) => marker.id),
  ];
  expect(keys.filter((key) => !model.ownedKeys.has(key))).toEqual([]);
}

/** A pass that merged into a cleared Visit outlasts the clear only if it came later and its trip remains. */
function isPassRequired(model, { markerId, sessionId, stepNumber }) {
  return (
    !model.clearedMarkerIds.has(markerId) ||
    (stepNumber > model.clearStepNumber && model.sessionIds.has(sessionId))
  );
}

function expectVisit(model, markerId, visits) {
  const passes = model.passes.filter((pass) => pass.markerId === markerId);
  const requiredPasses = passes.filter((pass) => isPassRequired(model, pass));
  if (requiredPasses.length === 0 && visits.length === 0) return;
  const firstPassTimes = requiredPasses
    .filter((pass) => pass.isFirstOnDevice)
    .map(({ passedAt }) => passedAt);
  expect(visits).toHaveLength(1);
  expect(passes.map(({ passedAt }) => passedAt)).toContain(visits[0].passedAt);
  expect(visits[0].passedAt).toBeLessThanOrEqual(Math.min(...firstPassTimes));
}

function expectEditedEntry(edits, entries) {
  const isOutcome = ({ isPresent, note }) =>
    entries.length === Number(isPresent) && (!isPresent || !note || entries[0].note.includes(note));
  const possibleEdits = edits.length > 0 ? edits : [{ isPresent: false }];
  expect({ entries, isPossible: possibleEdits.some(isOutcome) }).toEqual({ entries, isPossible: true });
}

export function expectSyncedState(model, state, markers) {
  expect(state.sessions.map(({ id }) => id).sort()).toEqual([...model.sessionIds].sort());
  for (const { id } of markers) {
    const getEntries = (listName) => state[listName].filter(({ marker }) => marker.id === id);
    expectVisit(model, id, getEntries('visits'));
    for (const name of ['savedMarkers', 'manualVisits']) {
      const edits = model.edits.filter(({ listName, markerId }) => listName === name && markerId === id);
      expectEditedEntry(edits, getEntries(name));
    }
  }
}
