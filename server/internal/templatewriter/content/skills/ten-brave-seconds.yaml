pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} wished {they} felt brave.
      {they} tried to be brave for always.
      That was far too long.
      + No one has that much.
    rich: |
      A lifeguard had once told {hero} that lifeguards are hardly ever brave.
      “I only need it for the jump, and after that I’m just swimming,” the lifeguard had said.
      + It added up to about a minute a year.
      {hero} forgot that part, and tried to get brave enough for the whole week.
      There was nowhere near that much in {them}.
      + There was only a little, down at the very bottom.
  steps:
    scene: { pose: stand, mood: determined }
    simple: |
      {hero} made a small plan: {step}.
      “I can be brave for ten seconds.”
      + That was just a spoonful of brave.
      Three, two, one, and {they} began.
    rich: |
      {hero} chose one small, safe thing to do, which was to {step}.
      “I can be brave for ten seconds,” {they} told {themself}.
      [young] That was just one spoonful of brave, and {they} did have a spoonful.
      [else] That was shorter than most ads, and {they} had sat through plenty of those.
      The {feeling} could come along, and have its say at second eleven.
      + {they} did not have to feel ready, or even look ready.
      + {they} only had to be already started when the time ran out.
      Three, {they} counted, two, one, and {they} began.
  again:
    scene: { room: classroom, pose: wave, mood: happy }
    simple: |
      Days later, {hero} had a question.
      Three, two, one, and up went {their} hand.
      It took just six seconds.
      + {they} saved the other four.
    rich: |
      A few days later, {hero} had a question that no one else seemed to have.
      {their} hand lay on the desk and pretended to be asleep.
      Three, two, one, {they} counted, and up it went.
      + By the time {they} had thought better of it, {they} had finished asking.
      “Oh good, I was wondering that too,” said someone behind {them}.
      + {they} glanced at the clock above the door.
      The whole thing had taken six seconds, so {they} had four left over.
report:
  summaries:
    - "{hero} practiced ten brave seconds: choosing one small, safe action, counting three, two, one and beginning."
    - "The skill was ten brave seconds. A child does not have to feel brave all day, only for long enough to start."
  questions:
    - "What would you spend ten brave seconds on this week?"
    - "What usually happens to the nervous feeling once you have started?"
  tips:
    - "Let {hero} pick the challenge and do the counting, then notice the start, whatever came after it."
    - "At dinner, share a moment when you needed ten brave seconds yourself, and ask if anyone else used theirs."
