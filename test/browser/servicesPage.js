import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { services } from '../../web/services.js';
import { CONTRACT_CASES } from '../support/servicesContract.js';

// services.spec.js exposes these three functions.
const { selectFiles, getSharedFile, readMetadataFromBytes } = window;

const readImageMetadata = async uri => {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return readMetadataFromBytes([...bytes]);
};

const driver = { selectFiles, getSharedFile, readImageMetadata };

window.runContractCase = index => CONTRACT_CASES[index].run(services, driver);

/** Stores `values` through the library that version 1.0 used, and reads them with today's storage. */
window.readFormat1Values = async values => {
  const keys = Object.keys(values);
  await createAsyncStorage('tidyround').setMany(values);
  const storedValues = await services.storage.getMany(keys);
  await services.storage.removeMany(keys);
  return storedValues;
};
