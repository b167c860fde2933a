export function toggleMember<Member>(members: Member[], member: Member): Member[] {
  return members.includes(member)
    ? members.filter((other) => other !== member)
    : [...members, member];
}
