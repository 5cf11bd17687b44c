import {createFixtureEmbedding} from '../../dev/standIns/fixtureFaceEngine.js';
import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {encodeTemplate, FACE_MODEL_ID} from '../../server/src/face/template.js';

/** Inserts employees with distinct faces through SQL, for counts that HTTP would make slow. */
export async function insertEnrolledEmployees({context}, organisation, count) {
  const {database, encryption, clock} = context;
  const templates = Array.from({length: count}, () =>
    encryption.encrypt(
      encodeTemplate({cameraType: 'phone', livenessLogit: 0, embedding: createFixtureEmbedding()}),
    ),
  );
  await database.execute(
    `WITH face AS (SELECT gen_random_uuid() AS person_id, unnest($2::bytea[]) AS template),
     person AS (
       INSERT INTO people (id, email, org_id, kind, name, face_status, language, created_at)
       SELECT person_id, person_id || '@example.test', $1, 'employee', 'Colleague', 'enrolled', 'en', $5
       FROM face
     )
     INSERT INTO face_enrolments
       (person_id, org_id, model_id, template, portrait, camera_type, enrolled_at)
     SELECT person_id, $1, $3, template, $4, 'phone', $5 FROM face`,
    [organisation.id, templates, FACE_MODEL_ID, encryption.encrypt(SILHOUETTE_JPEG), clock.now()],
  );
}
