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
