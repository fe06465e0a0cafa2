export async function readPresence(viewer, subject = viewer) {
  const { items } = await viewer.get('/presence');
  return items.find(({ userId }) => userId === subject.id);
}

export async function readLocation(viewer, subject = viewer) {
  return (await readPresence(viewer, subject))?.lastLocation;
}
