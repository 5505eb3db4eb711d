export type ItemCounts = { walkCount: number; photoCount: number; planCount: number };

export const createItemCounts = (): ItemCounts => ({ walkCount: 0, photoCount: 0, planCount: 0 });

export type BackupReport = {
  included: ItemCounts;
  /** Omitted, because they could not be read. */
  unreadable: ItemCounts;
  /** The walks and plans that were included without some of their route or marks. */
  incompleteTitles: string[];
};

export type RestoreReport = {
  added: ItemCounts;
  /** Already on the phone, and unchanged. */
  existing: ItemCounts;
  /** Not restored, because that would overwrite a record that the phone has but cannot read. */
  blocked: ItemCounts;
  areSettingsRestored: boolean;
};
