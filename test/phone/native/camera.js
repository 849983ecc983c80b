import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

const SHARP_FIT_BY_MODE = {
  contain: 'inside',
  cover: 'outside',
  stretch: 'fill',
};

export const createCameraModules = phone => {
  let isCameraGranted = false;

  const createFilePath = (directoryName, extension, prefix = '') =>
    path.join(
      phone.getDirectory(directoryName),
      `${prefix}${randomUUID()}.${extension}`,
    );

  const writeCopy = buffer => {
    const filePath = phone.isIos
      ? createFilePath('temporary', 'jpg')
      : createFilePath('caches', 'jpg', 'rn_image_picker_lib_temp_');
    writeFileSync(filePath, buffer);
    return pathToFileURL(filePath).href;
  };

  const writeAsset = ({ buffer }) => {
    if (phone.isIos) return { uri: writeCopy(buffer) };
    // Android makes an unreported copy while it looks for `originalPath`, which a cloud photo lacks.
    writeCopy(buffer);
    return { uri: writeCopy(buffer), originalPath: null };
  };

  const buildResponse = () =>
    phone.selectedFiles.length > 0
      ? { assets: phone.selectedFiles.map(writeAsset) }
      : { didCancel: true };

  // Ignores `options.selectionLimit`, as the pickers of older Android versions do.
  const launchImageLibrary = (options, callback) => {
    const errorCode = phone.galleryErrorCode;
    callback(errorCode ? { errorCode } : buildResponse());
  };

  // Without the permission, iOS never calls back and Android reports 'others'.
  const launchCamera = (options, callback) => {
    if (isCameraGranted) callback(buildResponse());
    else if (!phone.isIos) callback({ errorCode: 'others' });
  };

  const createResizedImage = async (
    uri,
    width,
    height,
    format,
    quality,
    ...options
  ) => {
    const [mode, onlyScaleDown, rotation, , keepMeta] = options;
    const filePath = createFilePath('caches', format);
    const image = sharp(fileURLToPath(uri), { autoOrient: true })
      .rotate(rotation)
      .resize(width, height, {
        fit: SHARP_FIT_BY_MODE[mode],
        withoutEnlargement: onlyScaleDown,
      })
      .toFormat(format, { quality: Math.trunc(quality) });
    await (keepMeta ? image.keepExif() : image).toFile(filePath);
    return { uri: pathToFileURL(filePath).href, path: filePath };
  };

  return {
    RNPermissions: {
      request: async () => {
        isCameraGranted = phone.cameraPermission === 'granted';
        return phone.cameraPermission;
      },
      openSettings: async () => {
        phone.openedSettings = 'app';
      },
    },
    ImagePicker: { launchImageLibrary, launchCamera },
    // The scanner's view requires this module, but calls it only to take pictures.
    RNCameraKitModule: {},
    ImageResizer: { createResizedImage },
  };
};
