ages: older
structure: trial
tones: [brave, funny]
needs: [courage, together]
topics: [courts, blame, public speaking]
title: "{hero} for the Defense"
refrain: Shaky still counts
departure:
  simple: |
    [friend] A court in {land} called {hero} and {their} friend {friend}.
    [else] Then a loud voice called, “Court is open in {land}!”
  rich: |
    Then three sharp knocks rang out, and the room turned into a court in {land}.
    + It smelled of floor polish and other people’s business.
    [team] The whole team had been put at a table marked DEFENSE.
    [friend] {hero} had been put at a table marked DEFENSE, and so had {their} friend {friend}.
    [else] {hero} had been put at a table marked DEFENSE, with no notes at all.
pages:
  - length: short
    scene: { place: 3, pose: stand, mood: worried, companion: worried, prop: bell }
    simple: |
      {hero} had to defend {companion}, a loud {companion.kind}.
      The judge’s cake had been eaten as she napped.
      “{companion} crept in with no sound,” she said.
      + {companion} turned to look, with a huge {sound}.
    rich: |
      {hero}’s client was {a companion.kind} named {companion}, who went {sound} with every move.
      The charge was eating the judge’s cake, right next to her, while she napped.
      “I wake at the drop of a pin,” said the judge, “so it was very sneaky work.”
      “I didn’t do it, but I do have that sort of face,” said {companion}.
      + The judge brushed something off her robe and called for order.
      [funny] Two hundred {crowd} turned to stare at {hero}, and some had brought snacks.
      [else] Two hundred {crowd} turned to stare, and {hero}’s mouth went dry.
  - length: medium
    scene: { place: 3, pose: sit, mood: worried, companion: worried, prop: cake }
    simple: |
      {hero} asked {companion} to act calm.
      “I dream of cake!” {companion} told the court.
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
      + “I think that went well,” {companion.they} said, settling down with a {sound}.
  - length: long
    scene: { place: 1, pose: think, mood: determined, prop: box }
    simple: |
      At the break, {hero} went to see the plate.
      [team] {partners} found one small fork by the chair.
      [else] One small fork lay by the judge’s chair.
      {companion} had never used a fork.
      + The crumbs led nowhere at all.
    rich: |
      During the break, {hero} went to {place1}, where the crime had taken place.
      There was a deck chair, an empty plate and one small, sticky fork.
      [team] {partners} hunted for a trail of crumbs, but none led away from the chair.
      [friend] {friend} hunted for a trail of crumbs, but none led away from the chair.
      [else] {they} hunted for a trail of crumbs, but none led away from the chair.
      Whoever it was had eaten neatly, lying down, and had not left in a hurry.
      + That did not sound like {companion}, whose meals could be seen from a distance.
      + It did not sound like much of a getaway, either.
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
      {hero} tried a big speech, but it came out a squeak.
      [team] {partners} said, “{refrain}.”
      [friend] “{refrain},” said {friend}.
      [else] “{refrain},” {they} thought.
      + @echo
      [brave] {they} would not quit now.
      [else] There was time for one more try.
    rich: |
      When {their} turn came, {hero} tried to give a grand speech, like a lawyer on TV.
      It came out as one squeak, followed by the word “um” in several sizes.
      @echo
      + A chair creaked somewhere, and it was more convincing than the speech had been.
      [team] {partners} slid a note across the table: “{refrain}.”
      [friend] {friend} slid a note across the table: “{refrain}.”
      [else] “{refrain},” {they} told {themself}, holding on to the table.
      The judge sighed and said that the defense could have one more try.
  - length: medium
    scene: { place: 3, pose: sit, mood: sad, companion: worried }
    simple: |
      “I could just say I did it,” said {companion}.
      “Then you would not have to talk.”
      {hero} was scared, but shook {their} head.
      + It was kind, and it was not true.
    rich: |
      {companion} leaned over, with a {sound} that made the whole front row jump.
      “I could say I did it, and then you wouldn’t have to talk.
      It’s only a year of washing dishes, and I might get to like them.”
      For one second, {hero} badly wanted to say yes to that.
      But {companion} had never lied before, and was not going to start as a favor.
      + “No, thanks,” said {hero}, whose voice wobbled on both words.
      + Oddly enough, they still meant no.
  - length: long
    scene: { place: 3, pose: think, mood: determined, companion: worried, prop: bell }
    simple: |
      The jury talked, and the judge dozed off.
      {hero} dropped a pen, and she woke at once.
      [team] {partners} saw it too.
      [else]
      + So that part was true.
    rich: |
      While the clerk looked for the right page, the judge began to doze.
      Her hand drifted across the desk, found a cookie, and carried it to her mouth.
      {hero} was so surprised that {they} let go of {their} pencil.
      It landed with the smallest of clicks, and the judge’s eyes flew open.
      [team] {partners} had seen it too, and nodded hard.
      [else]
      + “Who is making that racket?” she demanded, chewing.
      + So she really did wake at the drop of a pin.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      [interest] With {interest}, showing beat telling, so {hero} said, “{companion}, sneak.”
      [else] “Show us how you sneak, {companion},” said {hero}.
      The {sound} was so loud that no one could nap.
      “Not guilty,” said the judge, finding cake on her own chin.
      + She had snacked in her sleep.
    rich: |
      [interest] When people didn’t get {interest}, {hero} never made speeches; {they} just showed them.
      [else] {hero} gave up on speeches, since five shaky words would do the job.
      “{companion}, please sneak past us,” {they} said, in a voice like jelly.
      {companion} did {companion.their} very best, and the {sound} knocked a picture off the wall.
      “You’d have woken up, Your Honor, so who else was close to that cake?”
      + There was a silence, of the kind that {companion} had never been near before.
      The judge found frosting on her own sleeve, turned pink, and said, “Not guilty.”
  - length: medium
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: cake }
    simple: |
      The judge said sorry, and her voice shook too.
      She baked a new cake for {companion} and {hero}.
      [team] {partners} cut it, far from her chair.
      [else]
      + You could hear it being eaten for miles.
    rich: |
      The judge had to say sorry in front of the whole town, and she hated speeches.
      {hero} noticed that the paper in her hand was trembling the entire time.
      She got to the end anyway, and then sentenced herself to bake a new cake.
      [team] {partners} served it at {place1}, well away from her chair.
      [else] It was served at {place1}, well away from her chair.
      + {companion} had three slices, and could be heard having them for miles.
      + The jury asked for that to go in the record.
  - length: long
    scene: { place: 2, pose: wave, mood: calm, companion: happy }
    simple: |
      “You did not look scared,” said {companion}.
      {hero} held out a hand that still shook.
      “Huh, and it worked all the same,” said {companion}.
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
    [favorite] The win felt as good as {favorite}, all the way back.
    [else] Three knocks, and the real room was back.
  rich: |
    [favorite] {hero} had not known that anything could feel as good as {favorite}, but this came close.
    [else] {hero} felt light and a bit hollow, the way you do after a sneeze.
    + Several {crowd} were already asking for a business card.
    Three more knocks closed the court and brought the real room back.
