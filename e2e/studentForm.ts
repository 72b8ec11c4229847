import type { Page } from '@playwright/test';
import type { TestDistrict } from '@porchlight/dev/testing';
import { signIn } from './fixtures';

/** Adds a student, and opens their form as the coordinator. */
export async function editNewStudent(page: Page, district: TestDistrict) {
  const student = await district.addStudent();
  await signIn(page, district.coordinator);
  await page.goto(`/students/${student.id}/edit`);
  return student;
}
