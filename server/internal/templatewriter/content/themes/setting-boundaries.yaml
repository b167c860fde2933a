young:
  titles: ["{hero} Is Not the Puppy", "No More Woof", "{hero} and the Great Big No"]
  slots: { adult: Miss Yolanda, feeling: worry, trouble: the puppy game, thought: Good friends never say no, step: say stop in plain words }
  recap:
    premise: "Gemma always made {hero} be the puppy, and {hero} hated it."
    outcome: "{hero} said, “Stop, I don’t like it,” and {adult} made sure Gemma heard."
    role: "{their} teacher"
  problem:
    scene: { room: playground, pose: sit, mood: frustrated }
    simple: |
      Each day, Gemma made {hero} be the puppy.
      The puppy got hard pats on the head.
      Their teacher, {adult}, thought it was fun for both.
      + It was not.
    rich: |
      Gemma was {hero}’s friend, and she knew just one game.
      It was called Puppy, and {hero} was always the puppy.
      That meant eating pretend mush and getting patted hard on the head.
      + It had been fun the first time, and a little bit fun the second.
      Their teacher, {adult}, smiled at them from the bench.
      From over there, you could not tell that the puppy wanted to quit.
  setback:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero} gave a small, sad woof.
      “Poor pup, you need more pats!” said Gemma.
      She went to get a brush.
      + Woof had not worked.
    rich: |
      {hero} did not want to hurt Gemma’s feelings, so {they} tried a hint.
      “Woof,” {they} said, in a way that meant please stop.
      “Oh no, the puppy is sad, so it needs more pats!” said Gemma.
      {hero} tried playing asleep, and got patted awake.
      + It seemed that there was no way to say it in dog.
      “Stay right there, and I’ll find a stick to brush you with,” said Gemma.
  low_point:
    scene: { room: playground, pose: think, mood: worried }
    simple: |
      {hero}’s whole body wanted to pull away.
      “{thought},” {they} thought.
      + What if Gemma got mad?
    rich: |
      {hero}’s shoulders had scrunched up, all ready for the next pat.
      There was a no inside {them}, sitting just under {their} chin.
      + It had been there since Monday, and it was getting bigger.
      “{thought},” {they} thought.
      What if Gemma went off and got a different puppy?
      + Over by the fence, she had found a very scratchy-looking stick.
  attempt:
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      {hero} used people words this time.
      “Stop, I don’t like the pats.”
      “I like you, but I’m done being the puppy.”
      + {they} did not smile or woof.
    rich: |
      {hero} decided that this was a job for people words.
      When Gemma came back, {they} put up one hand, and it was not a paw.
      “Stop, I don’t like being patted, and I’m done being the puppy.”
      “Just one more time,” said Gemma.
      + It would have been very easy to say woof.
      “No, but I still like you,” said {hero}.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: bunny }
    simple: |
      Gemma frowned, but {adult} said, “Stop means stop.”
      {hero} played alone for a bit.
      + {their} head felt nice and free.
      Then Gemma asked, “Can we both be vets?”
    rich: |
      Gemma’s lip stuck out, and she went to complain to {adult}.
      “{hero} said stop, so we stop,” said {adult}.
      Gemma sulked by the slide, and {hero} felt wobbly but did not take it back.
      + The wind blew over the top of {their} head, and nothing else touched it.
      After a while Gemma came over with a toy rabbit and asked, “Want to be vets?”
      They both were, and the rabbit got all the pats.
older:
  titles: ["{hero} and the Midnight Buzz", "Closed at Nine", "{hero} Turns It Over"]
  slots: { adult: Aunt Renata, feeling: guilt, trouble: the late texts, thought: A real friend would always answer, step: name a stopping time }
  recap:
    premise: "Zane texted {hero} late each night, and got mad if no answer came."
    outcome: "{hero} told Zane, “I stop at nine,” and {adult} backed that up when Zane pushed."
  problem:
    scene: { room: living_room, pose: sit, mood: sleepy }
    simple: |
      {hero}’s friend Zane sent texts late each night.
      If {they} did not write back, Zane got mad.
      “You look worn out,” said {adult}.
      + {hero} had dozed off in math.
    rich: |
      Zane was a good friend all day, and then at night he kept going.
      He sent {hero} videos, rankings of chips and long thoughts about sharks.
      If {hero} took five minutes to answer, Zane sent a row of question marks.
      + Last night it had gone on until twenty past twelve.
      “You look like a wrung-out sock,” said {adult}, who had come for dinner.
      {hero} just wanted one full night of sleep.
  setback:
    scene: { room: living_room, pose: hold, mood: worried }
    simple: |
      {hero} told Zane that the phone was broken.
      “Then how did you send that?” wrote Zane.
      “Do you hate me now?”
      + Six more texts came in.
    rich: |
      Saying no felt mean, so {hero} went with a fib.
      “Can’t talk tonight, phone’s broken,” {they} typed.
      “Then how did you send that?” wrote Zane.
      + It was, {they} had to admit, a fair question.
      Next came “are you mad at me,” and then “just say if you hate me.”
      The phone lay on the couch, buzzing like a wasp in a jar.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      Each buzz made {hero}’s gut jump.
      “{thought},” {they} thought.
      + {their} eyes stung.
    rich: |
      Each buzz went straight to the pit of {hero}’s stomach.
      {their} eyes felt as if they had been rolled in sand.
      “{thought},” {they} thought.
      + But {they} had started to flinch at the sight of Zane’s name.
      {they} liked Zane a lot, and saying yes was slowly using that up.
      + In the kitchen, the dishes clinked and the tap ran.
  attempt:
    scene: { room: living_room, pose: hold, mood: determined }
    simple: |
      {hero} wrote the plain truth.
      “I’m not mad, but I stop at nine.”
      “I’ll write back in the morning.”
      + {they} gave the phone to {adult} to hold.
    rich: |
      Stores had closing times, {hero} thought, and no one took it to heart.
      “Phone’s fine, and I’m not mad, but I need sleep,” {they} wrote.
      “From now on I stop at nine, and I’ll answer in the morning.”
      {they} deleted three sorrys before sending it.
      + It looked very bare without them, but it was all true.
      At nine, {they} asked {adult} to put the phone on top of the fridge.
  resolution:
    scene: { room: bedroom, pose: sleep, mood: calm, prop: blanket }
    simple: |
      Zane sulked, and {hero} had to say it twice.
      But it stuck.
      + They still ate lunch together.
      On Friday at nine, he just wrote, “Night.”
    rich: |
      In the morning there were eleven texts, and the last one said, “wow ok.”
      Zane was chilly at lunch, and that night he tried again at ten.
      {hero} answered at seven the next day, as promised, and was friendly about it.
      + It was uncomfortable for most of a week, but {they} stayed awake in math.
      On Friday, with two minutes to go, Zane wrote, “shark fact can wait, night.”
      {hero} was asleep before {they} could wonder what it was.
report:
  summaries:
    - "We read a story in which {hero} needed a friend to stop. Hints did not work, so {hero} spoke plainly about {trouble}, and the friendship lasted."
    - "In today’s story, {hero} said no to a friend and kept to it, even though the friend was unhappy for a while."
  questions:
    - "Why did the friend in the story not understand at first?"
    - "How does your body tell you that you want something to stop?"
    - "What words could you use to say no and still be friendly?"
    - "Who would you go to if you said stop and the person kept going?"
  tips:
    - "Let “stop” work the first time at home, in tickling, teasing and hugs, so that {hero} expects it to work elsewhere."
    - "Rehearse one short line together, such as “No, I don’t want to.” Play a friend who asks again, so that {hero} can practice repeating it."
