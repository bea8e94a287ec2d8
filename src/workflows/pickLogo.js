import { storeImage } from './storage/storeImage';

const MAX_LOGO_DIMENSION = 600;

/** Returns the stored logo's relative path, or null when cancelled. */
export async function pickLogo({ services }) {
  const image = await services.imagePicker.pickImage({
    maxDimension: MAX_LOGO_DIMENSION,
  });
  return image && storeImage(services, 'logos', image);
}
