import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeRecord, encodeRecord } from '~/db/record-format';
import { packIndexSchema, type PackIndexRepository } from '~/modules/offline-pack/pack-index';

const INDEX_KEY = 'offline-pack';
const INDEX_FORMAT = { schema: packIndexSchema };

export const packIndexRepository: PackIndexRepository = {
    /** An index that cannot be decoded counts as empty: it has none of the user's data, and the pack can be downloaded again. */
    async readIndex() {
        const value = await AsyncStorage.getItem(INDEX_KEY);
        const decoded = value === null ? undefined : decodeRecord(value, INDEX_FORMAT);
        return decoded?.status === 'valid' ? decoded.record : {};
    },
    writeIndex: index => AsyncStorage.setItem(INDEX_KEY, encodeRecord(index, INDEX_FORMAT)),
};
