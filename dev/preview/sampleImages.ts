export interface SampleSign {
  arabicText?: string;
  englishText?: string;
  number: number;
}

export const SAMPLE_SIGNS = {
  makkah79: {
    arabicText: 'باب الملك فهد',
    englishText: 'King Fahd Gate',
    number: 79,
  },
  makkah25: {
    arabicText: 'باب المروة',
    englishText: 'Al-Marwah Gate',
    number: 25,
  },
  madinah38: {arabicText: 'باب بلال', englishText: 'Bilal Gate', number: 38},
  /** Both mosques have a gate 21. */
  bare21: {number: 21},
  /** Neither mosque's data has a gate 50. */
  unmapped50: {arabicText: 'باب', englishText: 'Gate', number: 50},
  toilets: {arabicText: 'دورات المياه', englishText: 'Toilets', number: 14},
} satisfies Record<string, SampleSign>;

export type SampleSignName = keyof typeof SAMPLE_SIGNS;

export const SAMPLE_PHOTO_URLS = {
  object: '/images/object.svg',
  face: '/images/face.svg',
};

export type SampleImageName = SampleSignName | keyof typeof SAMPLE_PHOTO_URLS;

/** A sample, or the developer's own image. */
export type CameraImage = SampleImageName | {dataUrl: string};
