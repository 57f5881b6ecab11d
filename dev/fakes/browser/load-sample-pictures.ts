import { Asset } from 'expo-asset';

const PICTURE_MODULES: Record<string, number> = {
  front: require('../../sample-vehicle/front.svg'),
  left: require('../../sample-vehicle/left.svg'),
  rear: require('../../sample-vehicle/rear.svg'),
  right: require('../../sample-vehicle/right.svg'),
  interior: require('../../sample-vehicle/interior.svg'),
  odometer: require('../../sample-vehicle/odometer.svg'),
  'defect-crack': require('../../sample-vehicle/defect-crack.svg'),
  'defect-dent': require('../../sample-vehicle/defect-dent.svg'),
  'defect-rust': require('../../sample-vehicle/defect-rust.svg'),
  'defect-scratch': require('../../sample-vehicle/defect-scratch.svg'),
};

/** Resolves with an object URL by picture name, so that the sample camera keeps working offline. */
export async function loadSamplePictures(): Promise<Record<string, string>> {
  const entries = Object.entries(PICTURE_MODULES).map(async ([pictureName, pictureModule]) => {
    const response = await fetch(Asset.fromModule(pictureModule).uri);
    return [pictureName, URL.createObjectURL(await response.blob())];
  });
  return Object.fromEntries(await Promise.all(entries));
}
