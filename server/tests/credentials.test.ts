import { describe, expect, test } from "vitest";
import { OWNER, PASSWORD } from "@testing/fixtures";
import { until } from "@testing/processes";
import { fieldsOf, listen, openLounge, outcome } from "@testing/vitest/lounge";

const trySignIn = (client, { email, code }, password = PASSWORD) =>
  outcome(client.send("POST /auth/signin", { email, code, password }));
const invite = (admin, email, role = "staff") => admin.ask("POST /members", { email, role });

describe("a code", () => {
  test.each([
    ["removed", "DELETE", undefined],
    ["demoted", "PATCH", { role: "coadmin" }],
  ])("ends when its issuer is %s, and no other does", async (_, method, change) => {
    const { admin, nobody, query } = await openLounge();
    const leaving = await admin.hire("admin");
    const backDoor = await invite(leaving, "back.door@example.com", "admin");
    const reset = await leaving.ask(`POST /members/${admin.member.id}/code`);
    const others = await invite(admin, "mia@example.com");
    const unrecorded = await invite(admin, "old@example.com");
    await query(`update members set "codeIssuedBy" = null where id = '${unrecorded.id}'`);

    await admin.ask(`${method} /members/${leaving.member.id}`, change);
    for (const ended of [backDoor, { email: OWNER, ...reset }, unrecorded])
      expect(await trySignIn(nobody, ended), ended.email).toBe("401 wrong_code");
    expect(await trySignIn(nobody, others)).toBe("200");
  });

  test("outlasts its issuer's new name, a refused demotion and a waiter's removal", async () => {
    const { admin, nobody, query } = await openLounge();
    const { member } = await admin.hire("staff");
    const invitation = await invite(admin, "mia@example.com");
    await query(`update members set "codeIssuedBy" = null`);
    await admin.ask(`PATCH /members/${admin.member.id}`, { displayName: "Selin", role: "admin" });
    await admin.send(`PATCH /members/${admin.member.id}`, { role: "staff" });
    await admin.ask(`DELETE /members/${member.id}`);
    expect(await trySignIn(nobody, invitation)).toBe("200");
  });
});

describe("a new password", () => {
  const newPassword = "a new password";

  test("keeps this sign-in, and ends the others and an open code", async () => {
    const { admin, nobody } = await openLounge();
    const phone = await admin.hire("staff");
    const { id, email } = phone.member;
    const lost = await nobody.signIn(email);
    const [staying, leaving] = [await listen(phone), await listen(lost)];
    const { code } = await admin.ask(`POST /members/${id}/code`);

    const change = phone.send("POST /auth/password", { password: PASSWORD, newPassword });
    expect(await outcome(change)).toBe("204");
    await until(() => leaving.socket.disconnected);
    await staying.catchUp();
    expect(await outcome(lost.send("GET /venue"))).toBe("401 unauthenticated");
    expect(await outcome(admin.send("GET /venue"))).toBe("200");
    expect(await trySignIn(nobody, { email, code })).toBe("401 wrong_code");
    expect(await trySignIn(nobody, { email })).toBe("401 wrong_password");
    expect(await trySignIn(nobody, { email }, newPassword)).toBe("200");
  });

  test("needs the present one and eight characters, or nothing changes", async () => {
    const { admin, nobody } = await openLounge();
    const tablet = await nobody.signIn(OWNER);
    const problemsOf = (body) => fieldsOf(admin.send("POST /auth/password", body));
    expect(await problemsOf({ password: "wrong", newPassword })).toEqual({ password: "invalid" });
    expect(await problemsOf({ password: PASSWORD, newPassword: "1234567" })).toEqual({
      newPassword: "too_short",
    });
    expect(await outcome(tablet.send("GET /venue"))).toBe("200");
    expect(await trySignIn(nobody, { email: OWNER })).toBe("200");
  });
});

describe("an umlaut domain and its punycode", () => {
  const [UMLAUT, PUNYCODE] = ["mia@müller.example", "mia@xn--mller-kva.example"];

  test("are one address when inviting, joining and signing up", async () => {
    const { admin, nobody } = await openLounge();
    const { email, code } = await invite(admin, PUNYCODE);
    expect(email).toBe(UMLAUT);
    await expect(invite(admin, "Mia@MÜLLER.example")).rejects.toThrow("email_in_use");
    expect(await trySignIn(nobody, { email: PUNYCODE, code })).toBe("200");
    expect(await trySignIn(nobody, { email: UMLAUT })).toBe("200");
    await expect(nobody.signUp(PUNYCODE)).rejects.toThrow("email_in_use");
  });

  test("lead to an account that is stored in punycode, and stored twins each keep their own", async () => {
    const { admin, nobody, query } = await openLounge();
    const twin = await nobody.signUp("twin@example.com");
    const rename = (from, to) =>
      Promise.all(
        ["accounts", "members"].map((table) =>
          query(`update ${table} set email = '${to}' where email = '${from}'`)
        )
      );
    await rename(OWNER, PUNYCODE);
    expect((await nobody.signIn(UMLAUT)).member.id).toBe(admin.member.id);
    await expect(nobody.signUp(UMLAUT)).rejects.toThrow("email_in_use");
    await expect(invite(admin, UMLAUT)).rejects.toThrow("email_in_use");

    await rename("twin@example.com", UMLAUT);
    expect((await nobody.signIn(UMLAUT)).member.id).toBe(twin.member.id);
    expect((await nobody.signIn(PUNYCODE)).member.id).toBe(admin.member.id);
  });
});
