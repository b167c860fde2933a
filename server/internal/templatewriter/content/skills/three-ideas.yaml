pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} needed an idea.
      {they} grabbed the first one that came.
      It was “pretend it’s all fine.”
      + There had to be two more in there.
    rich: |
      An inventor had once visited {hero}’s school with a box of things that did not work.
      “Ideas are like pancakes, and the first one is mostly a mess,” the inventor had said.
      + She never let herself stop before she had three.
      {hero} grabbed {their} first one now, and it was “pretend it’s all fine.”
      It was burnt on both sides.
      + {they} had not even said what the problem was.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} had three ideas for this problem.
      {they} could hide, yell, or {step}.
      + Two of those would not help for long.
      {they} picked the last one.
    rich: |
      {hero} named the problem: “I don’t know what to do about {trouble}.”
      Then {they} went fishing for three ideas that might help, even a little.
      [young] One was to live under a blanket, and two was to move to the moon.
      [else] One was to keep it all inside, and two was to move to Iceland.
      + Neither would work, but they jiggled something loose.
      The third tug on the line was to {step}.
      + It was smaller than the others, but it needed no luggage.
      {they} picked that one to try first, and the {feeling} eased its grip.
  again:
    scene: { room: playground, pose: think, mood: happy, prop: ball }
    simple: |
      Days later, a ball got stuck up high.
      “A giraffe, a big wind, a broom,” said {hero}.
      The broom worked.
      + No one had a giraffe.
    rich: |
      A few days later, the only good ball got stuck up in a tree.
      “Well, that’s that,” someone said.
      “That’s one idea, and we need two more,” said {hero}.
      + People stared, and then somebody suggested training a squirrel.
      + After the squirrel, ideas started coming from everywhere.
      The one that worked was asking the janitor for his longest broom.
report:
  summaries:
    - "{hero} practiced three ideas: saying the problem in one sentence, thinking of three ways out and picking one to try first."
    - "The skill was three ideas. Silly ones count, because they often shake a useful one loose."
  questions:
    - "Which of the three ideas in the story would you have picked? Can you think of a fourth?"
    - "What is a small problem at home that we could find three ideas for?"
  tips:
    - "Before offering your own solution, ask {hero} for three ideas, and judge none until all three are out."
    - "Bring {hero} a small problem of yours, such as keys that keep getting lost, and really try one of the ideas."
