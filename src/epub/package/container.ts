import { getEntryPath, HREFS } from './packagePaths';
import { XML_DECLARATION } from './xmlDocuments';

export const CONTAINER_PATH = 'META-INF/container.xml';

export const CONTAINER_XML = `${XML_DECLARATION}
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles>
<rootfile full-path="${getEntryPath(HREFS.packageDocument)}" media-type="application/oebps-package+xml"/>
</rootfiles>
</container>
`;
