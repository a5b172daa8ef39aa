import type { DayRange } from "@domain/days";
import { periodBefore, type Period } from "@domain/review";
import type { Review } from "@domain/schemas/data";
import { dataRequests } from "@/api/data";

export interface ComparedReview extends Review {
  daysBefore: Review["days"];
}

export async function readReview(period: Period, range: DayRange): Promise<ComparedReview> {
  const [review, before] = await Promise.all([
    dataRequests.review(range),
    dataRequests.review(periodBefore(period, range)),
  ]);
  return { ...review, daysBefore: before.days };
}
