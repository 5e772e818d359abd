/** Holds every file of one member, so that deleting it leaves none behind. */
export const getMemberDirectory = (userId: string) => `members/${userId}`;
