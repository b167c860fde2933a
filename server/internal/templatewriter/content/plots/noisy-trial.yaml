ages: older
best_ages: { min: 9, max: 12 }
structure: trial
tones: [brave, funny]
needs: [courage, together]
topics: [courts, blame, public speaking]
title: "{hero} for the Defense"
refrain: Shaky still counts
feat: won a court case
departure:
  simple: |
    Then a court opened in {land}.
    It sent for {party}.
  rich: |
    Then three knocks turned the room into a court in {land}.
    + It smelled of floor polish and other people’s business.
    [team] The whole team had been put at a table marked DEFENSE.
    [friend] {hero} and {their} friend {friend} had been called in as the defense.
    [else] {hero} had been put at a table marked DEFENSE, with no notes at all.
pages:
  - length: short
    scene: { place: 3, pose: stand, mood: worried, companion: worried, prop: bell }
    simple: |
      {hero} had to defend {companion}, a noisy {companion.kind}.
      “{companion} snuck off with my cake!” said the judge.
      Her wig looked oddly tall today.
      + {companion} turned to look, with a huge {sound}.
    rich: |
      {hero}’s client was {a companion.kind} named {companion}, who went {sound} with every move.
      The charge was taking the judge’s cake from beside her as she napped.
      “It was sneaky work, since I wake if a pin drops,” said the judge.
      She straightened her wig, which was oddly tall today.
      “I didn’t do it, but I do have that sort of face,” said {companion}.
      + A faint smell of lemon hung over the court.
      [funny] Two hundred {crowd} turned to stare at {hero}, and some had brought snacks.
      [else] Two hundred {crowd} turned to stare, and {hero}’s mouth went dry.
  - length: medium
    scene: { place: 3, pose: sit, mood: worried, companion: worried, prop: cake }
    simple: |
      {hero} asked {companion} to act calm.
      “I dream of cake,” {companion} told the court.
      [team] {partners} groaned out loud.
      [else]
      + Some clients are too honest.
    rich: |
      {hero} whispered that it would be best to keep all answers short.
      “Do you like cake?” asked the judge, peering over her glasses.
      “I think of little else,” said {companion}, “and I’d have eaten it if I’d known.”
      [team] {partners} tried to make a sign that meant “stop talking.”
      [else]
      The jury wrote this down, and one of them drew a box around it.
      + {companion} had never told a lie and did not see why anyone bothered.
      + “I think that went well,” {companion.they} said, settling down with {a sound}.
  - length: long
    scene: { place: 1, pose: think, mood: determined, prop: box }
    simple: |
      Later, {hero} checked the cake plate.
      [team] {partners} found no crumbs at all.
      [else] There was not one crumb on it.
      But one long white hair was stuck there.
      + {companion} had no hair like that.
    rich: |
      During the break, {hero} went to {place1}, where the crime had taken place.
      There was a deck chair, an empty plate and a clean fork.
      [team] {partners} hunted for crumbs and could not find a single one.
      [friend] {friend} hunted for crumbs and could not find a single one.
      [else] {they} hunted for crumbs and could not find a single one.
      The cake had gone straight up, leaving one curly white hair.
      + That did not sound like {companion}, whose meals could be seen from a distance.
      + {hero} put the hair in an envelope and thought about it.
  - length: long
    scene: { place: 2, pose: stand, mood: frustrated, companion: worried }
    simple: |
      {hero} asked who had seen {companion} that day.
      No one had, as they all wore earplugs.
      [team] {partners} had to ask twice.
      [else]
      + “I was dancing,” said {companion}.
    rich: |
      What the case needed was a witness, so {hero} asked around at {place2}.
      {companion} had been there all afternoon, working on a new dance.
      Sadly, the neighbors had all shut their doors and put in earplugs.
      [team] {partners} knocked at nine homes and got nine replies of “What?”
      [else]
      “They do that most days,” said {companion}, “and I’ve never found out why.”
      + One {local} did agree to speak, but only to complain.
      + The bell rang for court, and the defense still had nothing.
  - length: short
    scene: { place: 3, pose: stand, mood: worried, companion: worried }
    simple: |
      {hero}’s big speech came out as a squeak.
      [team] “{refrain},” whispered {partners}.
      [friend] “{refrain},” whispered {friend}.
      [else] The whole court stared.
      + Even the chairs had more to say.
      [brave] {hero} would not quit now.
      [else] The judge gave {hero} one more try.
    rich: |
      When {their} turn came, {hero} took a deep breath.
      {they} tried for a grand speech, like a lawyer on TV.
      It came out as one squeak, followed by the word “um” in several sizes.
      + A chair creaked somewhere, and it was more convincing than the speech had been.
      @echo
      [team] {partners} slid a note across the table: “{refrain}.”
      [friend] {friend} slid a note across the table: “{refrain}.”
      [else] “{refrain},” {they} told {themself}, holding on to the table.
      The judge sighed and said that the defense could have one more try.
  - length: medium
    scene: { place: 3, pose: sit, mood: sad, companion: worried }
    simple: |
      “I could just confess,” said {companion}.
      “Then you would not have to talk.”
      {hero} was scared, but shook {their} head.
      + It was kind, and it was not true.
    rich: |
      {companion} leaned over, with {a sound} that made the whole front row jump.
      “I could say I did it, and then you wouldn’t have to talk.
      It’s only a year of washing dishes, and I might get to like them.”
      For one second, {hero} badly wanted to say yes to that.
      But {companion} had never lied before, and was not going to start as a favor.
      + “No, thanks,” said {hero}, whose voice wobbled on both words.
      + Oddly enough, the words still meant no.
  - length: long
    scene: { place: 3, pose: think, mood: determined, companion: worried, prop: bell }
    simple: |
      The judge dozed, and her wig dripped.
      {hero} dropped a pin, and she woke.
      [team] {partners} saw it too.
      [else]
      + So that part was true.
    rich: |
      While the clerk looked for the right page, the judge began to doze.
      As her head tipped, a cherry rolled out from somewhere above her ear.
      {hero} was so surprised that {they} let go of {their} pencil.
      It landed with the smallest of clicks, and the judge’s eyes flew open.
      [team] {partners} had seen it too, and nodded hard.
      [else]
      + “Who is making that racket?” she demanded.
      + So she really did wake at the drop of a pin.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      [interest] {hero} put down {their} notes, all doodles of {interest}.
      [else] Maybe it was best to show them.
      “Sneak, {companion},” said {hero}, and the walls shook.
      Off fell the wig, and there was the cake!
      + She had set her wig down on the plate.
    rich: |
      [interest] {hero} had won people over to {interest} by showing them, never with a speech.
      [else] {hero} gave up on speeches, since five shaky words would do the job.
      “{companion}, please sneak past us,” {they} said, in a voice like jelly.
      {companion} did {companion.their} very best, and the {sound} knocked a picture off the wall.
      “You’d have heard that, Your Honor.
      So when you lay down, where did you put your wig?”
      + There was a silence, of the kind that {companion} had never been near before.
      The judge lifted the wig, found one whole cake, and whispered, “Not guilty.”
  - length: medium
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: cake }
    simple: |
      The judge said sorry, in a shaky voice.
      She baked {companion} and {hero} a cake.
      [team] {partners} cut it, far from her wig.
      [else]
      + You could hear it being eaten for miles.
    rich: |
      The judge had to say sorry in front of the whole town.
      It turned out that she hated speeches too.
      {hero} noticed that the paper in her hand was trembling the entire time.
      She got to the end anyway, and then sentenced herself to bake a new cake.
      [team] {partners} served it at {place1}, well away from her wig.
      [else] It was served at {place1}, well away from her wig.
      + {companion} had three slices, and could be heard having them for miles.
      + The jury asked for that to go in the record.
  - length: long
    scene: { place: 2, pose: wave, mood: calm, companion: happy }
    simple: |
      “You did not look scared,” said {companion}.
      {hero} held out a hand that still shook.
      “It still worked,” said {companion}.
      + That was true, like all {companion} said.
    rich: |
      “When did you stop being scared?” asked {companion} on the way out.
      {hero} checked, and said that it would most likely be some time next week.
      “You sounded like a goat on a bumpy road,” said {companion} warmly.
      “It’s the best thing anyone has ever done for me.”
      + Coming from someone who could not lie, both parts had to be true.
      + {hero} decided to keep the second one.
return:
  simple: |
    [food] Cleared, {companion} sent {hero} back with {favorite}.
    [color] Cleared, {companion} sent {hero} back in {favorite} robes.
    [favorite] Cleared, {companion} sent {hero} back to {favorite}.
    [else] “Not guilty!” she said, and {hero} went back.
  rich: |
    [favorite] {hero} liked winning a case even more than {favorite}, which was saying something.
    [else] {hero} felt light and a bit hollow, the way you do after a sneeze.
    + Several {crowd} were already asking for a business card.
    Three more knocks closed the court and brought the real room back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    In bed, {hero} called for quiet in court.
    + [the-dark] The dark was found not guilty.
    [else] One by one, {their} thoughts sat down.
    [the-dark] The dark had done no harm, so {they} slept.
    [else] Then {they} rested {their} case, and {their} eyes.
  rich: |
    In bed, {hero} called for silence in the court, and for once got it.
    [the-dark] The dark was charged with lurking, but there was not a scrap of proof.
    [else] A few thoughts rose to object, and were asked to sit down.
    + Far away, someone very loud was trying to snore quietly.
    The defense rested, and went on resting until morning.
