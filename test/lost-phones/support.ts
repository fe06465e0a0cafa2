export const markLost = (actor, owner) => actor.post(`/users/${owner.id}/lost-phone`);
export const clearMark = (actor, owner) => actor.delete(`/users/${owner.id}/lost-phone`);
