import {formattedField} from '@portico/domain/validation';
import {useDispatch, useSelector} from 'react-redux';
import {object} from 'yup';
import {ClientError} from '../api/index.js';
import {sendRequest} from '../api/sendRequest.js';
import {useForm} from '../forms/index.js';
import {useServices} from '../services/index.js';
import {changeServerUrl, selectServerUrl} from '../session/index.js';

const ADDRESS_PATTERN = /^(https?:\/\/)?([a-z0-9.-]+(?::\d{1,5})?)(?:[/?#]\S*)?$/i;

const addressField = formattedField('serverAddress', 'a host name or URL', address =>
  ADDRESS_PATTERN.test(address),
).required();

const httpsAddressField = addressField.test(
  'httpsRequired',
  'serverUrl must not use the http scheme',
  address => !/^http:/i.test(address),
);

/** Takes a host name or any link into the server, as people paste from an invitation. */
function getOrigin(address) {
  const [, scheme = 'https://', host] = address.toLowerCase().match(ADDRESS_PATTERN);
  return scheme + host;
}

/** The phone's server address setting. It is saved only if a server answers there. */
export function useServerAddressForm() {
  const dispatch = useDispatch();
  const {httpAdapter, isHttpsRequired} = useServices();
  const currentServerUrl = useSelector(selectServerUrl);
  return useForm({
    schema: object({serverUrl: isHttpsRequired ? httpsAddressField : addressField}),
    initialValues: {serverUrl: currentServerUrl},
    enableReinitialize: true,
    errorFields: {SERVER_NOT_FOUND: 'serverUrl'},
    async onSubmit(values) {
      const serverUrl = getOrigin(values.serverUrl);
      const {error} = await sendRequest({url: '/health'}, {serverUrl, adapter: httpAdapter});
      if (error) throw new ClientError('SERVER_NOT_FOUND');
      await dispatch(changeServerUrl(serverUrl));
    },
  });
}
