export async function seedGuideHistory(_uid: string): Promise<void> {}
