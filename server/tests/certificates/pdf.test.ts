import { getStepAnswerId } from '@fieldvouch/domain';
import {
  createApprovalItems,
  createPhotoItem,
  createReopenItem,
  createReturnItem,
  createSignatureItem,
  createSubmitItem,
  createTaskTypeRow,
  createTestOrganisation,
  createUpsertItem,
} from '@fieldvouch/fakes';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addAction,
  addAsset,
  addClosedAction,
  addStepPhoto,
  createAnsweredJob,
  createCertificatePages,
  FAILED_STEP,
  HOT_WATER_STEP,
  publishAndReadPages,
  publishTestJob,
  readCertificatePages,
  submitAndApproveJob,
} from '../support/certificates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

describe('contents', () => {
  it('names the organisation, title, customer and site', async () => {
    const [firstPage] = await createCertificatePages(organisation);

    expect(firstPage).toMatch(/^Test organisation .* Water Check Record /);
    expect(firstPage).toContain('Customer Avon Housing Site Riverside Court Address 12 Mill Lane');
  });

  it("shows both signers, with times in the organisation's time zone", async () => {
    const job = await createAnsweredJob(organisation);

    const [firstPage] = await publishAndReadPages(organisation, job, {
      signedAt: '2026-06-30T23:30:00.000Z',
    });

    expect(firstPage).toContain('Inspected by Erin Vaughan 1 Jul 2026, 00:30 · 51.45450, -2.58790');
    expect(firstPage).toContain('Approved by Sam Whitfield 10 Mar 2027, 09:00');
  });

  it('states that a malformed signature could not be drawn', async () => {
    const job = await createAnsweredJob(organisation);

    const [firstPage] = await publishAndReadPages(organisation, job, {
      svgPath: `M0 0L${'9'.repeat(30)} 5`,
    });

    expect(firstPage).toContain('This signature could not be drawn in full. Erin Vaughan');
  });

  it('shows a reading with its limits, risk, result and note', async () => {
    const answer = { value: '43.5', note: 'Slow', riskLevelId: organisation.riskLevels[3].id };

    const pages = await createCertificatePages(organisation, {
      steps: [{ ...HOT_WATER_STEP, answer }],
    });

    expect(pages[1]).toContain('1 Hot water 43.5 °C 50 °C or more High Fail Note: Slow');
  });

  it('keeps a long risk label in one word', async () => {
    const riskLevel = { ...organisation.riskLevels[4], label: 'Unacceptable' };
    await organisation.admin.pushAcceptedItems([createUpsertItem('risk_levels', riskLevel)]);
    const steps = [{ answer: { riskLevelId: riskLevel.id } }];

    const pages = await createCertificatePages(organisation, { steps });

    expect(pages[1]).toContain('Unacceptable');
  });

  it('shows an action with its owner, due date and step', async () => {
    const job = await createAnsweredJob(organisation, { steps: [FAILED_STEP] });
    await addAction(organisation, job, { stepAnswerId: getStepAnswerId(job.id, job.steps[0].id) });

    const pages = await publishAndReadPages(organisation, job);

    expect(pages[1]).toContain(
      'Refit the tank lid Tom Reilly 17 Mar 2027 Open Step 1: The tank lid is on',
    );
  });

  it('shows who closed an action and the evidence', async () => {
    const job = await createAnsweredJob(organisation);
    await addClosedAction(organisation, job);

    const pages = await publishAndReadPages(organisation, job);

    expect(pages[1]).toContain(
      'Closed by Tom Reilly on 10 Mar 2027, 09:00 Evidence: New lid fitted',
    );
  });

  it('shows an asset with its tag and result', async () => {
    const job = await createAnsweredJob(organisation);
    await addAsset(organisation, job, 'defective');

    const pages = await publishAndReadPages(organisation, job);

    expect(pages[1]).toContain('Calorifier CAL-01 10 Mar 2027, 09:00 Defective');
  });

  it('prints Polish, Cyrillic and mathematical characters', async () => {
    const job = await createAnsweredJob(organisation, { steps: [{ prompt: 'Вода ≥ 50 °C' }] });

    const pages = await publishAndReadPages(organisation, job, { signerName: 'Łucja' });

    expect(pages[0]).toContain('Łucja');
    expect(pages[1]).toContain('Вода ≥ 50 °C');
  });

  it('leaves a visible mark for a character that the font lacks', async () => {
    const pages = await createCertificatePages(organisation, {
      steps: [{ prompt: 'Tank 水 is clean' }],
    });

    expect(pages[1]).toContain('Tank \ufffd is clean');
  });

  it('uses the version that the job started with, after an edit and a return', async () => {
    const { admin, supervisor, engineer } = organisation;
    const job = await createAnsweredJob(organisation, {
      steps: [{ ...HOT_WATER_STEP, answer: { value: '52' } }, { prompt: 'Removed step' }],
    });
    await engineer.pushAcceptedItems([createSignatureItem(job), createSubmitItem(job)]);
    const secondVersion = createTaskTypeRow({
      id: job.taskTypeId,
      version: 2,
      certificateTitle: 'Second title',
      steps: [{ ...HOT_WATER_STEP, stepKey: job.steps[0].stepKey, min: 55 }],
    });
    await admin.pushAcceptedItems([createUpsertItem('task_types', secondVersion)]);
    await supervisor.pushAcceptedItems([createReturnItem(job)]);
    await engineer.pushAcceptedItems([
      createReopenItem(job),
      createSignatureItem(job, { jobVersion: 5 }),
      createSubmitItem(job, { version: 6 }),
    ]);
    await supervisor.pushAcceptedItems(createApprovalItems(job, 6));

    const pages = await readCertificatePages(organisation, await publishTestJob(organisation, job));

    expect(pages[0]).toContain('Water Check Record');
    expect(pages[1]).toContain('1 Hot water 52 °C 50 °C or more Pass 2 Removed step Pass');
  });
});

describe('photos', () => {
  it('captions a photo with its time, coordinates and step', async () => {
    const job = await createAnsweredJob(organisation);
    const photoId = await addStepPhoto(organisation, job, { lat: 51.5, lng: -0.12 });
    await organisation.engineer.uploadPhoto(photoId);

    const pages = await publishAndReadPages(organisation, job);

    expect(pages[1]).toContain('Photo 1 10 Mar 2027, 09:00 · 51.50000, -0.12000 Step 1: The tank');
  });

  it('embeds a downscaled copy', async () => {
    const job = await createAnsweredJob(organisation);
    const image = sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey' } });
    const photoId = await addStepPhoto(organisation, job);
    await organisation.engineer.uploadPhoto(photoId, await image.jpeg().toBuffer());
    await submitAndApproveJob(organisation, job);

    const { pdfPath } = await publishTestJob(organisation, job);

    const { body } = await organisation.supervisor.sendRequest('GET', pdfPath);
    const imageDimensions = body.toString('latin1').match(/\/(Width|Height) \d+/g);
    expect(imageDimensions).toEqual(['/Width 800', '/Height 600']);
  });

  it('states that the file of a photo was not received', async () => {
    const job = await createAnsweredJob(organisation);
    const action = await addAction(organisation, job);
    await organisation.engineer.pushAcceptedItems([
      createPhotoItem(job, { actionId: action.id, isClosingEvidence: false }),
    ]);

    const pages = await publishAndReadPages(organisation, job);

    expect(pages[0]).toContain('1 photo had not been received');
    expect(pages[1]).toContain('Photo taken but not received Photo 1');
  });
});
